import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { useStreams } from '@/hooks/useLive';
import { noteGoLiveTap } from '@/services/live/intent';
import type { Course } from '@outdoor/contract/courses';

export const GoLiveButton = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const switchedOff = useStreams(course.id).data?.pupilsMayStream === false;
  if (course.myRole === 'parent' || (course.myRole === 'pupil' && switchedOff)) return null;

  const goLive = (): void => {
    noteGoLiveTap();
    navigation.navigate('GoLive', { courseId: course.id });
  };
  return (
    <Button
      title="Go Live"
      icon="radio"
      variant="outline"
      hint="Starts streaming your camera and sound to this course"
      className="flex-1"
      onPress={goLive}
    />
  );
};
