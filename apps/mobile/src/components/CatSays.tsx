import type { ReactNode } from 'react';
import { SPACE } from '@/theme';
import { Cat, type Mood } from './cat/Cat';
import { Column } from './Layout';
import { Body, Headline } from './Type';

type Props = { mood: Mood; headline: string; message?: string; size?: number; children?: ReactNode };

/** The cat with a line or two: empty states, errors and introductions. */
export function CatSays({ mood, headline, message, size = 140, children }: Props) {
  return (
    <Column centred style={{ paddingVertical: SPACE.md }}>
      <Cat mood={mood} size={size} />
      <Headline role="heading" centred>
        {headline}
      </Headline>
      {message !== undefined && (
        <Body soft centred>
          {message}
        </Body>
      )}
      {children}
    </Column>
  );
}
