import {useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {limits} from '../../api/generated/limits';
import {reportsApi} from '../../api/reportsApi';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {OfflineNotice} from '../../components/OfflineNotice';
import {OptionRow} from '../../components/OptionRow';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {TextField} from '../../components/TextField';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';

type Report = Schemas['ReportInput'];

export type ReportTarget = Pick<Report, 'targetType' | 'targetId'>;

interface ReportSheetProps {
  /** The sheet is open while this is set. Set it only for a signed-in user. */
  target: ReportTarget | undefined;
  /** Also called after the report is sent. */
  onClose: () => void;
}

const REASONS: Record<Report['targetType'], Report['reason'][]> = {
  listing: ['fraud', 'incorrect', 'offensive', 'spam', 'other'],
  review: ['incorrect', 'offensive', 'spam', 'other'],
  message: ['fraud', 'offensive', 'spam', 'other'],
};

export function ReportSheet({target, onClose}: ReportSheetProps) {
  return target ? <OpenReportSheet target={target} onClose={onClose} /> : null;
}

function OpenReportSheet({
  target,
  onClose,
}: ReportSheetProps & {target: ReportTarget}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [createReport, {error}] = reportsApi.useCreateReportMutation();
  const [reason, setReason] = useState<Report['reason']>();
  const {control, getValues} = useForm({defaultValues: {comment: ''}});
  const hasComment = useWatch({control, name: 'comment'}).trim() !== '';
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitReport(chosenReason: Report['reason']): Promise<void> {
    const result = await createReport({
      ...target,
      ...getValues(),
      reason: chosenReason,
    });
    if (result.error) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(result.error));
    } else {
      showToast('success', t('reports.sent'));
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      onClose={hasComment ? () => setIsConfirmingDiscard(true) : onClose}
      isSwipeToCloseEnabled={!hasComment}
      title={t(`reports.title.${target.targetType}`)}
      footer={
        <>
          <OfflineNotice message={t('reports.offline')} />
          {error && !isOffline && (
            <AppText role="alert" variant="caption" color="danger">
              {getErrorMessage(error)}
            </AppText>
          )}
          <Button
            label={t('reports.send')}
            isDisabled={!reason || isOffline}
            onPress={() => reason && submitReport(reason)}
          />
        </>
      }>
      <AppText color="textSecondary">{t('reports.explanation')}</AppText>
      <View role="radiogroup">
        {REASONS[target.targetType].map(option => (
          <OptionRow
            key={option}
            label={t(`reports.reason.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <Controller
        control={control}
        name="comment"
        render={({field}) => (
          <TextField
            label={t('reports.comment')}
            value={field.value}
            onChangeText={field.onChange}
            multiline
            maxLength={limits.ReportInput.comment.maxLength}
          />
        )}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirmingDiscard}
        title={t('reports.discardTitle')}
        message={t('reports.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
