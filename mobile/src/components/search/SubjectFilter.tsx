import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { SearchedSubject } from '../../search/sources';
import { SPACE } from '../../theme/tokens';
import { useIsWide } from '../../theme/useIsWide';
import { Chip } from '../Chip';

interface SubjectFilterProps {
  subjects: SearchedSubject[];
  selectedId: string | undefined;
  onSelect: (subjectId: string | undefined) => void;
}

/** One row that scrolls under a thumb. A mouse cannot scroll sideways, so a wide screen wraps it. */
export const SubjectFilter = memo(function SubjectFilter({
  subjects,
  selectedId,
  onSelect,
}: SubjectFilterProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <ScrollView
      horizontal={!isWide}
      role="radiogroup"
      aria-label={t('search.filter')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, isWide && styles.wrapped]}
    >
      <Chip
        testID="search-chip"
        label={t('search.allSubjects')}
        selected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {subjects.map(({ id, name, color }) => (
        <Chip
          key={id}
          testID="search-chip"
          label={name}
          dotColor={color}
          selected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: 120 },
  chips: {
    flexDirection: 'row',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  wrapped: { flexWrap: 'wrap' },
});
