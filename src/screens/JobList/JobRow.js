import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import Icon from '@components/basics/Icon';
import StoredImage from '@components/basics/StoredImage';
import Touchable from '@components/buttons/Touchable';
import {COLORS, RADII, SPACING} from '@constants/theme';
import {formatJobDate, isJobActive} from '@domain/job';
import {useAction} from '@hooks/useAction';
import {selectCurrentJobId, selectJobSummary} from '@redux/selectors';
import {loadJobSummary} from '@redux/thunks/jobThunks';

const COVER_SIZE = 60;

function StatusBadge({job, isCurrent}) {
  const {t} = useTranslation();
  const isActive = isJobActive(job);
  const color = isActive ? COLORS.background : COLORS.secondaryText;
  return (
    <View style={[styles.badge, isActive && styles.activeBadge]}>
      {isCurrent && <Icon name="camera" size="small" color={color} />}
      <AppText variant="label" color={color}>
        {t(`jobs.status.${job.status}`)}
      </AppText>
    </View>
  );
}

export default function JobRow({job, onPress, onDelete}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const isCurrent = useSelector(state => selectCurrentJobId(state) === job.id);
  const summary = useSelector(
    state => selectJobSummary(state, job.id),
    shallowEqual,
  );

  useEffect(() => {
    if (!summary) {
      runAction(loadJobSummary(job.id));
    }
  }, [runAction, job.id, summary]);

  const details = [
    summary && t('common.photoCount', {count: summary.photoCount}),
    formatJobDate(job),
  ].filter(Boolean);
  const statusTexts = [t(`jobs.status.${job.status}`)].concat(
    isCurrent ? t('jobs.current') : [],
  );

  return (
    <View style={styles.opaqueLayer}>
      <Touchable
        testID="job-row"
        label={[job.title, ...details, ...statusTexts].join(', ')}
        accessibilityActions={[{name: 'delete', label: t('jobs.delete')}]}
        style={styles.row}
        onAccessibilityAction={() => onDelete(job)}
        onPress={onPress}>
        <View style={styles.cover}>
          {summary?.coverPath ? (
            <StoredImage
              path={summary.coverPath}
              width={COVER_SIZE}
              height={COVER_SIZE}
            />
          ) : (
            <Icon name="briefcase-outline" color={COLORS.secondaryText} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {job.title}
          </AppText>
          <View style={styles.details}>
            <AppText variant="smallValue" color={COLORS.secondaryText}>
              {details.join(' · ')}
            </AppText>
            <StatusBadge job={job} isCurrent={isCurrent} />
          </View>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the delete button behind it, also while the row is pressed.
  opaqueLayer: {paddingBottom: SPACING.md, backgroundColor: COLORS.background},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: COLORS.background,
  },
  texts: {flex: 1, gap: SPACING.xs},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  activeBadge: {borderColor: COLORS.green, backgroundColor: COLORS.green},
});
