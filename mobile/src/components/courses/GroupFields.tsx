import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Pressable } from 'react-native';

import {
  Button,
  Card,
  Choice,
  FormField,
  Icon,
  IconButton,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { nextGroup, type CourseFormControl } from '@/services/courses/courseForm';
import { GROUP_COLORS } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';

const COLOR_NAMES: Record<(typeof GROUP_COLORS)[number], string> = {
  '#0f59a6': 'Blue',
  '#096547': 'Green',
  '#7b4f05': 'Brown',
  '#6b21a8': 'Purple',
  '#0c6173': 'Teal',
  '#9d176f': 'Berry',
  '#4d6508': 'Olive',
  '#2942e3': 'Indigo',
};
const COLORS = Object.entries(COLOR_NAMES).map(([value, label]) => ({ value, label, dot: value }));

export const GroupFields = ({ control }: { control: CourseFormControl }) => {
  const { fields, append, remove, update } = useFieldArray({
    control,
    name: 'groups',
    keyName: 'key',
  });
  const groups = useWatch({ control, name: 'groups' });
  const [colouring, setColouring] = useState(-1);
  const coloured = groups[colouring];

  return (
    <Section title="Groups">
      <Card className="gap-3">
        {fields.length === 0 && (
          <Text variant="small" color="muted">
            Each group has its own colour on the map, and its pupils see one another.
          </Text>
        )}
        {fields.map(({ key, color }, index) => (
          <FormField
            key={key}
            control={control}
            name={`groups.${index}.name`}
            label={`Group ${index + 1} name`}
            kind="name"
            beside={
              <>
                <Pressable
                  role="button"
                  aria-label={`Group ${index + 1} colour`}
                  accessibilityHint={COLORS.find(({ value }) => value === color)?.label}
                  onPress={() => setColouring(index)}
                  className="ml-1 h-11 w-11 items-center justify-center rounded-full border-2 border-line active:opacity-70"
                  style={{ backgroundColor: color }}
                >
                  <Icon name="color-palette-outline" color="white" />
                </Pressable>
                <IconButton
                  icon="trash-outline"
                  color="muted"
                  label={`Remove group ${index + 1}`}
                  onPress={() => remove(index)}
                />
              </>
            }
          />
        ))}
        <Button
          title="Add group"
          icon="add"
          variant="outline"
          size="small"
          disabled={fields.length >= LIMITS.groupsPerCourse}
          onPress={() => append(nextGroup(groups), { shouldFocus: false })}
        />
      </Card>
      {coloured && (
        <Sheet visible title={coloured.name} onClose={() => setColouring(-1)}>
          <Choice
            label="Colour"
            options={COLORS}
            value={coloured.color}
            onChange={color => {
              update(colouring, { ...coloured, color });
              setColouring(-1);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
};
