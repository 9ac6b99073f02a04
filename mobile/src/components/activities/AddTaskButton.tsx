import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';

export const AddTaskButton = ({ courseId }: { courseId: string }) => {
  const navigation = useNavigation();
  const add = (): void => navigation.navigate('TaskEditor', { courseId });
  return <Button title="Add task" icon="add" variant="outline" onPress={add} />;
};
