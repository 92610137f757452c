import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { DraftSheet } from './DraftSheet';

import { AssistantSheet } from '~/components/assistant/AssistantSheet';
import { AppText } from '~/components/common/AppText';
import { Badge } from '~/components/common/Badge';
import { Button } from '~/components/common/Button';
import { Icon, type IconName } from '~/components/common/Icon';
import { IconButton } from '~/components/common/IconButton';
import { IconTile } from '~/components/common/IconTile';
import { Touchable } from '~/components/common/Touchable';
import { createExcerpt } from '~/domain/writingDrafts';
import { useAction } from '~/hooks/useAction';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useRelativeDate } from '~/hooks/useRelativeDate';
import { useServices } from '~/hooks/useServices';
import { deleteWritingDraft, promoteToReportDraft } from '~/services/writingDraftService';
import type { WritingDraft, WritingDraftKind } from '~/types/writingDraft';

const KIND_ICONS: Record<WritingDraftKind, IconName> = {
  report: 'clipboard-text-outline',
  message: 'message-text-outline',
  translation: 'translate',
};

/** `isPrinted` marks the draft that the job's report prints. */
type Props = { draft: WritingDraft; isPrinted: boolean };

export function DraftCard({ draft, isPrinted }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useNotice();
  const formatRelativeDate = useRelativeDate();
  const [openSheet, setOpenSheet] = useState<'editor' | 'assistant' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const title = t(`assistant.drafts.kinds.${draft.kind}`);
  const subtitle = `${t(`common.languages.${draft.language}`)} · ${formatRelativeDate(draft.createdAt)}`;
  const printedLabel = isPrinted ? t('assistant.drafts.printed') : '';
  const excerpt = createExcerpt(draft.body);

  const share = useAction(() => services.shareSheet.shareText(draft.body));

  const promote = useAction(() => promoteToReportDraft(services, draft));

  const requestDeletion = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('assistant.drafts.delete.title'),
      message: t('assistant.drafts.delete.message', { excerpt }),
    });
    if (!isConfirmed) return;
    await deleteWritingDraft(services, draft);
    showSuccess(t('assistant.drafts.delete.done'));
  });

  return (
    <View className="rounded-2xl bg-card px-4">
      <Touchable
        label={[title, subtitle, printedLabel, excerpt].filter(Boolean).join(', ')}
        accessibilityHint={t('assistant.drafts.editTitle')}
        onPress={() => setOpenSheet('editor')}
        className="gap-2 pb-3 pt-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={KIND_ICONS[draft.kind]} />
          <View className="flex-1">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="label" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          <Icon name="pencil-outline" color="textSecondary" />
        </View>
        <AppText color="textSecondary" numberOfLines={4}>
          {draft.body.replace(/\n\s*\n/g, '\n')}
        </AppText>
        {isPrinted && (
          <View className="flex-row">
            <Badge tone="info" label={printedLabel} />
          </View>
        )}
      </Touchable>
      <Divider bold />
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-x-4">
          <Button
            variant="text"
            isSmall
            icon="share-variant-outline"
            label={t('common.actions.share')}
            accessibilityLabel={`${t('common.actions.share')}: ${excerpt}`}
            onPress={share.run}
          />
          <Button
            variant="text"
            isSmall
            icon="auto-fix"
            label={t('assistant.drafts.improve')}
            accessibilityLabel={`${t('assistant.drafts.improve')}: ${excerpt}`}
            onPress={() => setOpenSheet('assistant')}
          />
          {!isPrinted && draft.kind !== 'message' && (
            <Button
              variant="text"
              isSmall
              icon="printer-outline"
              label={t('assistant.drafts.print')}
              accessibilityLabel={`${t('assistant.drafts.print')}: ${excerpt}`}
              onPress={promote.run}
            />
          )}
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={`${t('common.actions.delete')}: ${excerpt}`}
          onPress={requestDeletion.run}
          className="-mr-3"
        />
      </View>
      {openSheet === 'editor' && (
        <DraftSheet jobId={draft.jobId} draft={draft} onClose={closeSheet} />
      )}
      {openSheet === 'assistant' && (
        <AssistantSheet jobId={draft.jobId} source={draft} onClose={closeSheet} />
      )}
    </View>
  );
}
