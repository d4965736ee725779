import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface CollapsibleSectionProps {
  title: string;
  children: ReactNode;
  isInitiallyExpanded?: boolean;
  /** False lets rows run from edge to edge. */
  hasContentPadding?: boolean;
}

export function CollapsibleSection({
  title,
  children,
  isInitiallyExpanded = false,
  hasContentPadding = true,
}: CollapsibleSectionProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card padding={0}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <AppText weight="semiBold" style={styles.title}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          size={22}
          color="accent"
        />
      </Touchable>
      {isExpanded && (
        <View style={hasContentPadding && styles.paddedContent}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: {flex: 1},
  paddedContent: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});
