import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Awaited } from '@/components/screens/Awaited';
import { Page } from '@/components/screens/Page';
import { Notice } from '@/components/ui/Notice';
import { Vacancy } from '@/components/ui/Vacancy';
import { SPACE } from '@/constants/tokens';
import { useWorkspaces } from '@/hooks/queries/workspaces';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGate } from '@/hooks/useGate';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Workspace } from '@/lib/workspace';
import { useAccess } from '@/services/billing/subscription';
import type { WorkspaceList } from '@/services/workspaces/store';
import { UnreadableRow, WorkspaceRow } from './WorkspaceRows';
import { DeleteSheet, RenameSheet } from './WorkspaceSheets';

export function SavedTab(): ReactElement {
  const { t } = useTranslation();
  // A browser measures a covered screen's rows as 0 high, and FlashList would then mount every one of them.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Page fixed title={t('tabs.Saved')}>
      <Awaited query={useWorkspaces()} skeleton={null}>
        {(list) => <SavedList {...list} covered={covered} />}
      </Awaited>
    </Page>
  );
}

function SavedList({
  workspaces,
  unreadableIds,
  covered,
}: WorkspaceList & { covered: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gate = useGate();
  const online = useIsOnline();
  const writable = useAccess().workspaces === 'write';
  const [renaming, setRenaming] = useState<Workspace | null>(null);
  const [deleting, setDeleting] = useState<{ id: string; name: string } | null>(null);
  const rows = useMemo(() => [...unreadableIds, ...workspaces], [unreadableIds, workspaces]);
  const upgrade = (): void => navigation.navigate('Paywall', { reason: 'workspaces' });

  if (rows.length === 0)
    return writable ? (
      <Vacancy
        glyph="bookmark"
        title={t('saved.empty')}
        hint={t('saved.emptyHint')}
        action={{
          label: t('saved.findEchoes'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Market' }),
        }}
      />
    ) : (
      <Vacancy
        glyph="lock"
        title={t('saved.locked')}
        hint={t('saved.lockedHint')}
        action={{ label: t('saved.upgrade'), onPress: upgrade }}
      />
    );

  return (
    <>
      {!covered && (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          // Left on, it would hold the old first row in place and hide a new workspace above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={(!online || !writable) && styles.notices}>
              {!online && <Notice title={t('common.offline')} hint={t('saved.offlineHint')} />}
              {!writable && (
                <Notice
                  calm
                  title={t('saved.readOnly')}
                  hint={t('saved.readOnlyHint')}
                  action={{ label: t('saved.renew'), onPress: upgrade }}
                />
              )}
            </View>
          }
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
      {deleting && <DeleteSheet id={deleting.id} name={deleting.name} onClose={() => setDeleting(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md },
  notices: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
