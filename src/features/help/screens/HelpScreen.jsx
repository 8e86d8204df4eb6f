import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MascotMessage } from '../../../shared/components/MascotMessage.jsx';
import { PressableRow } from '../../../shared/components/PressableRow.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { SectionTitle } from '../../../shared/components/SectionTitle.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { ROUTES } from '../../../shared/lib/routes.js';
import { HelpExample } from '../components/HelpExample.jsx';
import { TopicTile } from '../components/TopicTile.jsx';
import { HELP_TOPICS } from '../lib/helpTopics.js';

const TILE_COUNT = 4;
const TOPIC_IDS = Object.keys(HELP_TOPICS);

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const openTopic = (topicId) => navigation.navigate(ROUTES.helpTopic, { topicId });
  return (
    <Screen>
      <ScreenHeader title={t('help.title')} />
      <ScreenBody>
        <MascotMessage pose="happy" caption={t('help.greeting')}>
          <Typography weight="medium">{t('help.question')}</Typography>
        </MascotMessage>
        <View className="flex-row flex-wrap gap-2.5 pt-4">
          {TOPIC_IDS.slice(0, TILE_COUNT).map((topicId, index) => (
            <TopicTile
              key={topicId}
              topicId={topicId}
              isHighlighted={index === 0}
              onPress={() => openTopic(topicId)}
            />
          ))}
        </View>
        <SectionTitle>{t('help.moreTopics')}</SectionTitle>
        <RowGroup>
          {TOPIC_IDS.slice(TILE_COUNT).map((topicId) => (
            <PressableRow
              key={topicId}
              icon={HELP_TOPICS[topicId].icon}
              title={t(`help.topics.${topicId}.title`)}
              onPress={() => openTopic(topicId)}
            />
          ))}
        </RowGroup>
        <SectionTitle>{t('help.exampleTitle')}</SectionTitle>
        <HelpExample sectionName="lastDay" />
      </ScreenBody>
    </Screen>
  );
}
