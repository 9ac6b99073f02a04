import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { noteGoLiveTap } from '@/services/live/intent';

export const GoLiveButton = ({ courseId }: { courseId: string }) => {
  const navigation = useNavigation();

  const goLive = (): void => {
    noteGoLiveTap();
    navigation.navigate('GoLive', { courseId });
  };
  return (
    <Button
      title="Go Live"
      icon="radio"
      variant="outline"
      hint="Starts streaming your camera and sound to this course"

      onPress={goLive}
    />
  );
};
