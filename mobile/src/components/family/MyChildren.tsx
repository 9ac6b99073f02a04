import { OneFieldForm } from '@/components/common/OneFieldForm';
import { QueryState } from '@/components/common/QueryState';
import { Card, SettingsGroup, SettingsRow, Skeleton, Text } from '@/components/ui';
import { useMyParentLinks } from '@/hooks/useParentLinks';
import { requestLink } from '@/services/courses/families';
import { formatDateTime } from '@/utils/format';
import { childCodeSchema } from '@outdoor/contract/accounts';

import { RevokeButton } from './RevokeButton';

/** For a parent: their links, confirmed or waiting, and the way to add one. */
export const MyChildren = () => (
  <QueryState query={useMyParentLinks()} skeleton={<Skeleton className="h-40 rounded-2xl" />}>
    {links => (
      <>
        {links.length > 0 && (
          <SettingsGroup title="My children">
            {links.map(link => (
              <SettingsRow
                key={link.id}
                icon={link.status === 'pending' ? 'hourglass-outline' : 'happy-outline'}
                label={link.childName ?? 'Waiting for a teacher to confirm'}
                description={
                  link.status === 'pending'
                    ? `Asked ${formatDateTime(link.createdAt)}`
                    : 'Confirmed'
                }
                trailing={<RevokeButton link={link} />}
              />
            ))}
          </SettingsGroup>
        )}
        <Card className="gap-3">
          <Text variant="heading" role="heading">
            {links.length > 0 ? 'Link another child' : 'Link your child'}
          </Text>
          <OneFieldForm
            label="Child's link code"
            kind="code"
            icon="link-outline"
            hint="From your child or their teacher, who then confirms you."
            rule={childCodeSchema.shape.childCode}
            action="Ask to link"
            send={requestLink}
          />
        </Card>
      </>
    )}
  </QueryState>
);
