import { Banner, Pill, SettingsGroup, SettingsRow } from '@/components/ui';
import { formatCount } from '@/utils/format';
import type { ClassListPreview } from '@outdoor/contract/school-accounts';

export const ClassListReview = ({ pupils, newGroups }: ClassListPreview) => (
  <>
    {newGroups.length > 0 && <Banner message={`New groups: ${newGroups.join(', ')}`} />}
    <SettingsGroup title={`${formatCount(pupils.length, 'pupil')} in the list`}>
      {pupils.map(({ row, displayName, groupName, alreadyInCourse }) => (
        <SettingsRow
          key={row}
          label={displayName}
          description={groupName ?? undefined}
          trailing={
            alreadyInCourse ? (
              <Pill label="Already in the course" />
            ) : (
              <Pill label="New" tone="success" />
            )
          }
        />
      ))}
    </SettingsGroup>
  </>
);
