import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import AppText from '@components/basics/AppText';
import Icon from '@components/basics/Icon';
import Touchable from '@components/buttons/Touchable';
import {COLORS, RADII, SPACING} from '@constants/theme';
import JobRow from './JobRow';

const DELETE_WIDTH = 88;

export default function SwipeableJobList({
  jobs,
  onOpen,
  onDelete,
  onEndReached,
}) {
  const {t} = useTranslation();

  // Hidden from screen readers, which use the row's own delete action.
  const renderDeleteButton = ({item: job}, rowsById) => (
    <View aria-hidden style={styles.hiddenRow}>
      <Touchable
        testID="swipe-delete-button"
        label={t('jobs.delete')}
        tabIndex={-1}
        style={styles.deleteButton}
        onPress={() => {
          rowsById[job.id]?.closeRow();
          onDelete(job);
        }}>
        <Icon name="trash-can-outline" color={COLORS.background} />
        <AppText variant="label" color={COLORS.background}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <SwipeListView
      testID="job-list"
      data={jobs}
      keyExtractor={job => job.id}
      renderItem={({item: job}) => (
        <JobRow job={job} onPress={() => onOpen(job)} onDelete={onDelete} />
      )}
      renderHiddenItem={renderDeleteButton}
      rightOpenValue={-DELETE_WIDTH - SPACING.sm}
      disableRightSwipe
      useNativeDriver={false}
      windowSize={3}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg},
  hiddenRow: {flex: 1, alignItems: 'flex-end', paddingBottom: SPACING.md},
  deleteButton: {
    flex: 1,
    width: DELETE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.red,
  },
});
