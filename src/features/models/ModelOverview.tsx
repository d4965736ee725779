import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {spacing} from '../../theme/metrics';
import {EditorVerdict} from './EditorVerdict';
import {KeyFacts} from './KeyFacts';

interface ModelOverviewProps {
  model: Schemas['ModelDetail'];
  isWide: boolean;
}

export function ModelOverview({model, isWide}: ModelOverviewProps) {
  const {t} = useTranslation();
  const groupStyle = [styles.group, isWide && styles.columns];
  const itemStyle = isWide && styles.half;
  const pointLists = [
    {
      title: t('model.pros'),
      points: model.pros,
      icon: 'check-circle',
      color: 'success',
    },
    {
      title: t('model.cons'),
      points: model.cons,
      icon: 'remove-circle',
      color: 'danger',
    },
  ] as const;

  return (
    <>
      {model.status !== 'launched' && (
        <Card style={styles.point}>
          <Icon
            name={model.status === 'upcoming' ? 'event' : 'history'}
            size={20}
            color="accent"
          />
          <AppText color="textSecondary" style={styles.column}>
            {t(`model.${model.status}Note`)}
          </AppText>
        </Card>
      )}
      <View style={groupStyle}>
        <KeyFacts model={model} style={itemStyle} />
        <EditorVerdict
          rating={model.editorRating}
          verdict={model.editorVerdict}
          style={itemStyle}
        />
      </View>
      <View style={groupStyle}>
        {pointLists.map(
          ({title, points, icon, color}) =>
            points.length > 0 && (
              <Card key={title} style={[styles.group, itemStyle]}>
                <AppText role="heading" weight="semiBold">
                  {title}
                </AppText>
                {points.map((point, index) => (
                  <View key={index} style={styles.point}>
                    <Icon name={icon} size={18} color={color} />
                    <AppText color="textSecondary" style={styles.column}>
                      {point}
                    </AppText>
                  </View>
                ))}
              </Card>
            ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  columns: {flexDirection: 'row'},
  // A basis of zero would give a padded card a wider column than its neighbour.
  half: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  column: {flex: 1},
  point: {flexDirection: 'row', gap: spacing.sm},
});
