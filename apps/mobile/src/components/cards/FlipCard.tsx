import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { CardSides } from '../../features/cards/cardsSql';
import { IconBadge } from '../IconBadge';
import { Row } from '../Stacks';
import { StitchedTile } from '../StitchedTile';
import { Typography } from '../Typography';

const SIDES = {
  front: { hue: 'violet', icon: CircleQuestionMark, label: 'Question' },
  back: { hue: 'sky', icon: Lightbulb, label: 'Answer' },
} as const;

interface FlipCardProps {
  card: CardSides;
  side: keyof CardSides;
  onFlip: () => void;
}

export function FlipCard({ card, side, onFlip }: FlipCardProps): ReactElement {
  const { hue, icon, label } = SIDES[side];
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));

  // Only one side is ever drawn, so the answer cannot be read out early. It swings in edge first.
  function flip(): void {
    const edgeOn = side === 'front' ? -90 : 90;
    angle.set(withSequence(withTiming(edgeOn, { duration: 0 }), withTiming(0, { duration: 260 })));
    onFlip();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${card[side]}`}
      accessibilityHint="Flips the card"
      aria-live="polite"
      testID="flashcard"
      onPress={flip}
      style={styles.grow}
    >
      <Animated.View style={[styles.grow, turning]}>
        <StitchedTile hue={hue} faceStyle={styles.face}>
          <Row>
            <IconBadge icon={icon} hue={hue} size={32} />
            <Typography variant="label" tone={hue}>
              {label}
            </Typography>
          </Row>
          <Typography variant={card[side].length > 60 ? 'lead' : 'title'} centred>
            {card[side]}
          </Typography>
          <Typography variant="caption" tone="secondary" centred>
            Tap to flip
          </Typography>
        </StitchedTile>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  face: { justifyContent: 'space-between' },
});
