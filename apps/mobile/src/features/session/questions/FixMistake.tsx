import { useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { Line } from '@/components/Layout';
import { Subhead } from '@/components/Type';
import { Options } from './Options';
import { Stage, type QuestionProps } from './Stage';
import { lookOf, Tile } from './Tile';

/** The corrections would give the mistake away, so they come only once it is found. */
export function FixMistake({ question, seed, feedback, onAnswer }: QuestionProps<'fix'>) {
  const { spans, wrong, corrections, answer } = question.payload;
  const [span, setSpan] = useState<number | null>(null);
  const [found, setFound] = useState(false);
  const [correction, setCorrection] = useState<number | null>(null);
  const settled = found || !!feedback;

  const check = () => {
    if (found) onAnswer(correction === answer);
    else if (span === wrong) setFound(true);
    else onAnswer(false);
  };
  const action = <RaisedButton label="Check" disabled={(found ? correction : span) === null} onPress={check} />;
  return (
    <Stage question={question} feedback={feedback} action={action}>
      <Line wrap gap="xs">
        {spans.map((words, at) => (
          <Tile
            key={at}
            compact
            label={words}
            look={lookOf(at, span, settled ? wrong : null)}
            note={settled && at === wrong ? 'the mistake' : undefined}
            onPress={settled ? undefined : () => setSpan(at)}
          />
        ))}
      </Line>
      {found && (
        <>
          <Subhead aria-live="polite">Found it. What should it say?</Subhead>
          <Options
            texts={corrections}
            seed={seed}
            chosen={correction}
            right={feedback ? answer : null}
            onChoose={setCorrection}
          />
        </>
      )}
    </Stage>
  );
}
