import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackArrow, Button, IconButton, Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import type { Camera } from '../hooks/useCamera';
import { TOP_BAR_HEIGHT } from '../hooks/useScenery';
import { useText } from '../strings';

interface TopBarProps {
  title: string;
  section?: string;
  camera: Camera;
  onSearch(): void;
  onContents(): void;
  /** Shown after the title. */
  children: ReactNode;
}

export function TopBar({ title, section, camera, onSearch, onContents, children }: TopBarProps) {
  const t = useText();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { scene, resting, centre, toggleZoom } = camera;
  const clear = { paddingHorizontal: scene.frame.x, paddingTop: top, height: top + TOP_BAR_HEIGHT };
  const percent = `${Math.round(resting.scale * 100)}%`;

  return (
    <View style={[styles.bar, clear]}>
      <BackArrow />
      <View style={styles.titles}>
        <Text variant="book" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {!!section && (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {section}
          </Text>
        )}
      </View>
      {children}
      {resting.scale > 1 ? (
        <Button
          compact
          tone="accent"
          label={percent}
          aria-label={`${t('zoomOut')}, ${percent}`}
          onPress={() => toggleZoom(centre)}
          style={styles.zoom}
        />
      ) : (
        <IconButton icon="zoom-in" label={t('zoomIn')} onPress={() => toggleZoom(centre)} />
      )}
      <IconButton icon="search" label={t('search')} onPress={onSearch} />
      <IconButton icon="list" mirrored label={t('contents')} onPress={onContents} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.canvas,
  },
  titles: { flex: 1, paddingHorizontal: space.sm },
  zoom: { paddingHorizontal: space.sm },
}));
