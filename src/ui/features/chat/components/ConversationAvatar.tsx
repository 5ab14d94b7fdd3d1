import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Conversation } from '@data/queries/conversations';
import { Avatar, Crest, Icon } from '@ui/shared/components';
import { avatarSizes, createThemedStyles, radius } from '@ui/shared/theme';

type ConversationAvatarProps = { conversation: Conversation; size: 'md' | 'lg' };

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactNode {
  const styles = useStyles();
  const [team, otherTeam] = conversation.teams;
  const bounds = { width: avatarSizes[size], height: avatarSizes[size] };
  if (conversation.player) {
    return <Avatar player={conversation.player} size={size} />;
  }
  if (!team) {
    return (
      <View style={[styles.league, bounds]}>
        <Icon name="trophy-outline" size={size} color="accent" />
      </View>
    );
  }
  if (!otherTeam) {
    return <Crest team={team} size={size} />;
  }
  const crestSize = size === 'lg' ? 'sm' : 'xs';
  return (
    <View style={bounds}>
      <Crest team={team} size={crestSize} />
      <View style={styles.secondCrest}>
        <Crest team={otherTeam} size={crestSize} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  league: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  secondCrest: { position: 'absolute', right: 0, bottom: 0 },
}));
