import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenAdjustments } from '../../hooks/app/useScreenAdjustments';
import { useSharedDisplay } from '../../hooks/app/useSharedDisplay';
import { useReturnToLostPhotos } from '../../hooks/assessments/useLostPhotos';
import { useCorrections } from '../../hooks/downloads/useCorrections';
import { useDownloadAhead } from '../../hooks/downloads/useDownloadAhead';
import { useResumeDownloads } from '../../hooks/downloads/useResumeDownloads';
import { useNotesAhead } from '../../hooks/tutors/useKeptNotes';
import { useKeepReminders } from '../../hooks/pathways/useReminders';
import { useFollowEmail } from '../../hooks/settings/useFollowEmail';
import { useIsDeleting } from '../../hooks/settings/useDeleteAccount';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Drawer } from './Drawer';
import { Menu } from './Menu';
import { ShellContext } from './shellContext';
import { SignInAgain } from './SignInAgain';
import { SyncIndicator } from './SyncIndicator';

/** Work that goes on whichever screen is open. It draws nothing, so its updates redraw nothing. */
function BackgroundWork() {
  useScreenAdjustments();
  useSharedDisplay();
  useKeepReminders();
  useCorrections();
  useDownloadAhead();
  useResumeDownloads();
  useNotesAhead();
  useReturnToLostPhotos();
  // This also reads the account, so that the menu and Settings have it offline.
  useFollowEmail();
  return null;
}

/** The frame round every signed-in screen: a drawer on a phone, and a sidebar on a wide screen. */
export function Shell({ children }: { children: ReactNode }) {
  const { colours, wide, textScale } = useTheme();
  const [menuOpen, setMenuOpen] = useState(false);
  // While an account is being deleted, the server rightly refuses its other requests.
  const deleting = useIsDeleting();
  const shell = useMemo(
    () => ({ openMenu: wide ? undefined : () => setMenuOpen(true), status: <SyncIndicator /> }),
    [wide],
  );
  return (
    <ShellContext value={shell}>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {wide && (
          <View
            style={{
              width: layout.sidebar * Math.sqrt(textScale),
              borderRightWidth: 1,
              borderColor: colours.divider,
            }}
          >
            <Menu />
          </View>
        )}
        <View style={{ flex: 1 }}>{children}</View>
      </View>
      {menuOpen && !wide && <Drawer onClose={() => setMenuOpen(false)} />}
      {!deleting && <SignInAgain />}
      <BackgroundWork />
    </ShellContext>
  );
}
