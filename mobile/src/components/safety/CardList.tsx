import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, SectionList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui';
import { HELP_CLEARANCE, TABLET_WIDTH } from '@/theme/tokens';

/** A whole class is drawn at once. Only a longer list waits for scrolling. */
const FIRST_ROWS = 45;
const COLUMN = 'w-full max-w-content self-center';

interface CardListProps<Item> {
  sections: { key: string; title: string; data: Item[] }[];
  renderRow: (item: Item) => ReactNode;
  /** Stands above the list on a phone, and stays in view beside it on a tablet. */
  summary?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A scrolling page of titled cards of rows, for lists that may run to hundreds. */
export const CardList = <Item extends { id: string }>(props: CardListProps<Item>) => {
  const { bottom } = useSafeAreaInsets();
  const beside = useWindowDimensions().width >= TABLET_WIDTH && !!props.summary;
  return (
    <View
      className={clsx('w-full flex-1 flex-row self-center bg-page', beside && 'max-w-wide px-2')}
    >
      {beside && (
        <View className="w-[364px]">
          <ScrollView>
            <View className="py-6 pl-4 pr-2">{props.summary}</View>
          </ScrollView>
        </View>
      )}
      <SectionList
        sections={props.sections.filter(({ data }) => data.length > 0)}
        initialNumToRender={FIRST_ROWS}
        style={{ flex: 1 }}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ padding: 16, paddingBottom: bottom + HELP_CLEARANCE }}
        ListHeaderComponent={
          <View className={COLUMN}>
            {beside ? null : props.summary}
            {props.header}
          </View>
        }
        ListFooterComponent={<View className={COLUMN}>{props.footer}</View>}
        renderSectionHeader={({ section }) => (
          <View className={clsx(COLUMN, 'px-1 pb-2 pt-5')}>
            <Text variant="overline" color="muted" role="heading">
              {`${section.title} · ${section.data.length}`}
            </Text>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <View
            className={clsx(
              COLUMN,
              'border-x border-b border-line bg-card px-3.5',
              index === 0 && 'rounded-t-2xl border-t',
              index === section.data.length - 1 && 'rounded-b-2xl'
            )}
          >
            {props.renderRow(item)}
          </View>
        )}
      />
    </View>
  );
};
