import { Banner, Pill, SettingsGroup, SettingsRow, SwitchRow } from '@/components/ui';
import { formatCount } from '@/utils/format';
import type { ClassListPreview } from '@outdoor/contract/school-accounts';

interface ClassListReviewProps {
  preview: ClassListPreview;
  /** The ids of the namesakes who are the same children. */
  samePupils: string[];
  onChange: (samePupils: string[]) => void;
}

export const ClassListReview = ({
  preview: { pupils, newGroups },
  samePupils,
  onChange,
}: ClassListReviewProps) => (
  <>
    {newGroups.length > 0 && <Banner message={`New groups: ${newGroups.join(', ')}`} />}
    {pupils.some(({ namesake }) => namesake) && (
      <Banner
        tone="warning"
        title="Some of these names are in your other courses"
        message="Switch on for the same child, who keeps their password and parents. Switch off for another child with that name."
      />
    )}
    <SettingsGroup title={`${formatCount(pupils.length, 'pupil')} in the list`}>
      {pupils.map(({ row, displayName, groupName, alreadyInCourse, namesake }) =>
        namesake ? (
          <SwitchRow
            key={row}
            label={displayName}
            description={
              samePupils.includes(namesake.userId)
                ? `Same child as ${namesake.username} in ${namesake.courseTitle}`
                : `New account, not ${namesake.username} in ${namesake.courseTitle}`
            }
            value={samePupils.includes(namesake.userId)}
            onChange={same =>
              onChange(
                same
                  ? [...samePupils, namesake.userId]
                  : samePupils.filter(id => id !== namesake.userId)
              )
            }
          />
        ) : (
          <SettingsRow
            key={row}
            label={displayName}
            description={groupName ?? undefined}
            trailing={
              alreadyInCourse ? <Pill label="In the course" /> : <Pill label="New" tone="success" />
            }
          />
        )
      )}
    </SettingsGroup>
  </>
);
