import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Question } from '../../features/quiz/quizSql';
import { themedStyles, usePalette } from '../../theme/palette';
import { corner, readable, space } from '../../theme/tokens';
import { SourceChip } from '../ai/SourceLinks';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { Row } from '../Stacks';
import { Typography } from '../Typography';
import { useAnnouncement } from '../useAnnouncement';
import { VERDICTS } from './OptionTile';

interface VerdictDockProps {
  question: Question;
  right: boolean;
  last: boolean;
  onNext: () => void;
}

/** Feedback at the foot of the screen, so that the question stays readable above it. */
export function VerdictDock({ question, right, last, onNext }: VerdictDockProps): ReactElement {
  const styles = useStyles();
  const { hue, icon } = VERDICTS[right ? 'right' : 'wrong'];
  const verdict = right ? 'Right' : 'Wrong';
  useAnnouncement(useIsFocused() ? verdict : null);
  return (
    <View style={[styles.dock, { borderColor: usePalette()[hue].base }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row role="status">
          <IconBadge icon={icon} hue={hue} size={28} />
          <Typography variant="heading" tone={hue}>
            {verdict}
          </Typography>
        </Row>
        {!right && (
          <Typography variant="strong">{`Right answer: ${question.options[question.correctIndex]}`}</Typography>
        )}
        <Typography>{question.explanation}</Typography>
        <SourceChip source={question.source} />
      </ScrollView>
      <Button label={last ? 'See result' : 'Next question'} hue={hue} onPress={onNext} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    ...readable,
    maxHeight: '55%',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    borderWidth: 2,
    borderBottomWidth: 0,
    backgroundColor: palette.raised,
  },
  content: { gap: space.sm },
}));
