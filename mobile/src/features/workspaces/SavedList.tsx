import type { PatternWindow } from '@echoes/core';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccess, useGate } from '@/src/features/premium';
import { haveSameHorizon } from './settling';
import type { Workspace } from './workspace';
import { UnreadableRow, WorkspaceRow } from './WorkspaceRows';
import { DeleteSheet, RenameSheet } from './WorkspaceSheets';
import type { WorkspaceList } from './workspaceStore';

interface SavedListProps extends WorkspaceList {
  /** The windows that an active outcome alert follows. */
  alertWindows: PatternWindow[];
}

export function SavedList({ workspaces, unreadableIds, alertWindows }: SavedListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gate = useGate();
  const writable = useAccess().workspaces === 'write';
  const [renaming, setRenaming] = useState<Workspace | null>(null);
  const [deleting, setDeleting] = useState<{ id: string; name: string; window?: PatternWindow } | null>(null);
  const rows = useMemo(() => [...unreadableIds, ...workspaces], [unreadableIds, workspaces]);

  // A browser measures a covered screen's rows as 0 high, and FlashList would then mount every one of them.
  // So there the list goes while it is covered, and comes back on the row where it was.
  const covered = !useIsFocused() && Platform.OS === 'web';
  const list = useRef<FlashListRef<Workspace | string>>(null);
  const topRow = useRef(0);

  return (
    <>
      {!covered && (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          initialScrollIndex={Math.min(topRow.current, rows.length - 1) || undefined}
          onScroll={() => (topRow.current = list.current?.getFirstVisibleIndex() ?? 0)}
          // Left on, it would hold the old first row in place and hide a new workspace above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<ListNotices readOnly={!writable} />}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <UnreadableRow onDelete={() => setDeleting({ id: item, name: t('saved.unreadable') })} />
            ) : (
              <WorkspaceRow
                workspace={item}
                readOnly={!writable}
                onOpen={() => navigation.navigate('Workspace', { id: item.id })}
                onRename={() => gate(writable, 'workspaces', () => setRenaming(item))}
                onDelete={() => setDeleting(item)}
              />
            )
          }
        />
      )}
      {renaming && writable && (
        <RenameSheet id={renaming.id} name={renaming.name} onClose={() => setRenaming(null)} />
      )}
      {deleting && (
        <DeleteSheet
          id={deleting.id}
          name={deleting.name}
          hasAlert={alertWindows.some(
            (window) => deleting.window && haveSameHorizon(window, deleting.window),
          )}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

function ListNotices({ readOnly }: { readOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  return (
    <View style={(!online || readOnly) && styles.notices}>
      {!online && <Notice title={t('common.offline')} hint={t('saved.offlineHint')} />}
      {readOnly && (
        <Notice
          calm
          title={t('saved.readOnly')}
          hint={t('saved.readOnlyHint')}
          action={{
            label: t('saved.renew'),
            onPress: () => navigation.navigate('Paywall', { reason: 'workspaces' }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md },
  notices: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
