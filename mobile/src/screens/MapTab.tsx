import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { CourseMap } from '@/components/map/CourseMap';
import { BoardLink } from '@/components/safety/BoardLink';
import { EndingSoonBanner } from '@/components/safety/EndingSoonBanner';
import { LastDataBanner } from '@/components/safety/LastDataBanner';
import { Skeleton } from '@/components/ui';
import { usePeople } from '@/hooks/usePeople';
import type { CourseTabProps } from '@/navigation/types';

const INSET = 'm-2';

const MapSkeleton = () => (
  <View role="progressbar" aria-label="Loading" aria-busy className="gap-3 p-4">
    <Skeleton className="h-11 w-2/3 rounded-full" />
    <Skeleton className="h-96 w-full rounded-2xl" />
  </View>
);

export const MapTab = ({ course }: CourseTabProps) => {
  const outing = usePeople(course);
  return (
    <View className="flex-1 bg-page">
      <QueryState query={outing.members} skeleton={<MapSkeleton />}>
        {() =>
          outing.positions.isLoading && !outing.positions.isFetched ? (
            <MapSkeleton />
          ) : (
            <>
              {course.myRole === 'teacher' && (
                <>
                  <BoardLink course={course} outing={outing} />
                  <EndingSoonBanner course={course} now={outing.now} className={INSET} />
                </>
              )}
              <LastDataBanner outing={outing} className={INSET} />
              <CourseMap course={course} outing={outing} />
            </>
          )
        }
      </QueryState>
    </View>
  );
};
