import { useSelector } from '@legendapp/state/react';
import { View } from 'react-native';
import { formatBytes, joinFacts } from '@/lib/i18n';
import { useServices, type Volume } from '@/lib/services';
import { GroupRow, Text } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import { bytesOfBooks } from '../lib';
import { useVolumeText } from '../strings/volumes';

export const VOLUME_ICONS = { internal: 'smartphone', external: 'hard-drive' } as const;

/** A volume's free space, over a bar of what books and everything else take. */
export function VolumeRow({ volume: { root, freeBytes, totalBytes } }: { volume: Volume }) {
  const t = useVolumeText();
  const styles = useStyles();
  const services = useServices();
  const books = useSelector(() => bytesOfBooks(services, root));
  const used = Math.max(books, totalBytes - freeBytes);
  const share = (bytes: number) => ({ width: `${(100 * bytes) / totalBytes || 0}%` as const });
  return (
    <GroupRow
      testID={`volume-${root}`}
      icon={VOLUME_ICONS[root]}
      label={t(`name_${root}`)}
      value={t('free', { size: formatBytes(freeBytes) })}
    >
      <View style={styles.meter}>
        <View style={styles.bar}>
          {books > 0 && <View style={[styles.books, share(books)]} />}
          <View style={[styles.rest, share(used - books)]} />
        </View>
        <Text variant="caption" color="muted">
          {joinFacts(
            t('used', { used: formatBytes(used), total: formatBytes(totalBytes) }),
            books > 0 && t('books', { size: formatBytes(books) }),
          )}
        </Text>
      </View>
    </GroupRow>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { gap: space.sm },
  bar: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  books: { minWidth: space.sm, backgroundColor: colors.accent },
  rest: { backgroundColor: colors.edge },
}));
