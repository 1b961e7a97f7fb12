import type { Span } from '@pilfer/shared/lock';
import { useEffect, useState } from 'react';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Eyebrow, Headline } from '@/components/Type';

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

export function Countdown({ label, span: { startsAt, endsAt } }: { label: string; span: Span }) {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.ceil((endsAt - Math.max(now, startsAt)) / 1000));
  const hours = Math.floor(seconds / 3600);
  return (
    <Card>
      <Eyebrow centred>{label}</Eyebrow>
      <Headline role="timer" centred style={{ fontSize: 48, lineHeight: 56 }}>
        {`${hours ? `${hours}:` : ''}${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`}
      </Headline>
      <Bar label={label} share={(now - startsAt) / (endsAt - startsAt)} />
    </Card>
  );
}
