import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.jsx';
import { Card } from '../../../shared/components/Card.jsx';
import { Icon } from '../../../shared/components/Icon.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { hasExample } from '../lib/helpExamples.js';
import { HelpExample } from './HelpExample.jsx';

export function HelpSection({ name, icon }) {
  const { t } = useTranslation();
  const { title, body, samples } = t(`help.sections.${name}`, { returnObjects: true });
  return (
    <View className="gap-2 pt-6">
      <View className="flex-row items-center gap-3">
        <Badge className="bg-primary-soft">
          <Icon glyph={icon} size="small" color="primary" />
        </Badge>
        <Typography role="heading" weight="bold" className="flex-1">
          {title}
        </Typography>
      </View>
      <Typography color="foreground-muted">{body}</Typography>
      {samples && (
        <Card className="flex-row flex-wrap gap-2 p-3">
          {samples.map((sample) => (
            <View key={sample} className="max-w-full rounded-inner bg-secondary-soft px-3 py-1">
              <Typography variant="label" color="secondary">
                {sample}
              </Typography>
            </View>
          ))}
        </Card>
      )}
      {hasExample(name) && <HelpExample sectionName={name} />}
    </View>
  );
}
