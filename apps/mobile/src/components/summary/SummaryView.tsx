import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useCommand } from '../../features/runtime/hooks';
import { splitAtKeyTerms } from '../../features/summary/keyTerms';
import type { Summary } from '../../features/summary/summarySql';
import { copyText } from '../../features/toast/copyText';
import { directionStyle } from '../../theme/direction';
import { space, typeface } from '../../theme/tokens';
import { AiLabel } from '../ai/AiLabel';
import { CoverageNote } from '../ai/CoverageNote';
import { SourceLink } from '../ai/SourceLinks';
import { Panel } from '../Panel';
import { Pill } from '../Pill';
import { Column, Row } from '../Stacks';
import { Typography } from '../Typography';

export function SummaryView({ summary }: { summary: Summary }): ReactElement {
  const copy = useCommand(copyText);
  return (
    <>
      <CoverageNote coveredWords={summary.coveredWords} />
      <Panel gap="xs" style={styles.panel}>
        <Row wrap justify="space-between">
          <AiLabel />
          <Pill label="Copy" icon={Copy} onPress={() => copy(summary.content)} />
        </Row>
        <Column gap="lg">
          {summary.sections.map(({ heading, body, keyTerms, source }, section) => (
            <Column key={section} gap="xs">
              {heading && (
                <Typography testID="summary-text" role="heading" variant="heading" selectable>
                  {heading}
                </Typography>
              )}
              <Typography
                testID="summary-text"
                variant="reading"
                selectable
                style={directionStyle(body)}
              >
                {splitAtKeyTerms(body, keyTerms).map((piece, index) =>
                  index % 2 === 0 ? (
                    piece
                  ) : (
                    <Text key={index} style={styles.keyTerm}>
                      {piece}
                    </Text>
                  ),
                )}
              </Typography>
              <SourceLink source={source} />
            </Column>
          ))}
        </Column>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.sm },
  keyTerm: { fontFamily: typeface.bold },
});
