import { Banner, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { extendOuting } from '@/services/courses/actions';
import { formatSpan, formatTime } from '@/utils/format';
import { AUTO_END_WARNING_MS, type Course } from '@outdoor/contract/courses';

interface EndingSoonBannerProps {
  course: Course;
  now: number;
  className?: string;
}

export const EndingSoonBanner = ({ course, now, className }: EndingSoonBannerProps) => {
  const extend = useAction(async () => {
    const { autoEndAt } = await extendOuting(course);
    toast(`The outing now ends by itself at ${formatTime(autoEndAt)}`);
  });
  const left = Date.parse(course.autoEndAt) - now;
  if (course.status !== 'active' || left > AUTO_END_WARNING_MS || left <= 0) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      title={`The outing ends by itself in ${formatSpan(left)}`}
      message="Tracking and the help button stop then."
      action={{ title: 'Extend by 1 hour', onPress: extend.run, busy: extend.busy }}
      className={className}
    />
  );
};
