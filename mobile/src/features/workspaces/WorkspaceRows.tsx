import { tickerOf } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { LockBadge } from '@/components/ui/LockBadge';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { formatLocalDay } from '@/lib/format';
import { useDueText } from './horizonDate';
import { useSettling } from './queries';
import { describeStatus, type Workspace } from './workspace';

interface WorkspaceRowProps {
  workspace: Workspace;
  readOnly: boolean;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function WorkspaceRow({
  workspace,
  readOnly,
  onOpen,
  onRename,
  onDelete,
}: WorkspaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, window, savedAt } = workspace;
  const rename = t('saved.rename', { name });
  return (
    <Panel flush style={styles.row}>
      <Tappable onPress={onOpen} style={styles.words}>
        <Label variant="heading" numberOfLines={2}>
          {name}
        </Label>
        <Label variant="caption" tone="mutedText">
          {t('saved.facts', {
            ticker: tickerOf(window.symbolId),
            timeframe: window.timeframe,
            date: formatLocalDay(savedAt),
          })}
        </Label>
        <WorkspaceStatus workspace={workspace} />
      </Tappable>
      <View>
        <AppIconButton
          icon="pencil"
          tone="mutedText"
          label={readOnly ? t('common.locked', { label: rename }) : rename}
          onPress={onRename}
        />
        {readOnly && (
          <View style={styles.lock}>
            <LockBadge />
          </View>
        )}
      </View>
      <DeleteButton name={name} onPress={onDelete} />
    </Panel>
  );
}

function WorkspaceStatus({ workspace }: { workspace: Workspace }): ReactElement {
  const { t } = useTranslation();
  const { status, realisedMovePct: move } = workspace;
  const check = useSettling(workspace, 'row');
  const due = useDueText(workspace.window, status === 'pending' && check.isSuccess);
  return (
    <>
      <Label strong={move !== null} tone={toneOfMove(move ?? 0)}>
        {status === 'pending' && check.isError ? t('saved.unchecked') : describeStatus(workspace)}
      </Label>
      {due !== null && (
        <Label variant="caption" tone="mutedText">
          {due}
        </Label>
      )}
    </>
  );
}

export function UnreadableRow({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = t('saved.unreadable');
  return (
    <Panel flush style={styles.row}>
      <View style={styles.words}>
        <Label variant="heading">{name}</Label>
        <Label variant="caption" tone="mutedText">
          {t('saved.unreadableHint')}
        </Label>
      </View>
      <DeleteButton name={name} onPress={onDelete} />
    </Panel>
  );
}

function DeleteButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppIconButton
      icon="trash-o"
      tone="mutedText"
      label={t('saved.deleteNamed', { name })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.sm, paddingRight: SPACE.xs },
  words: { flex: 1, gap: SPACE.hair, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
  lock: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, pointerEvents: 'none' },
});
