import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { createRange } from '../../../shared/lib/collections.js';

const ROW_COUNT = 6;

export function ContactListSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3 px-gutter"
    >
      <View className="h-control rounded-control bg-surface-muted" />
      <RowGroup>
        {createRange(1, ROW_COUNT).map((rowNumber) => (
          <View key={rowNumber} className="flex-row items-center gap-3 py-3">
            <Badge className="bg-surface-muted" />
            <View className="gap-2">
              <View className="h-3.5 w-32 rounded-full bg-surface-muted" />
              <View className="h-2.5 w-20 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
