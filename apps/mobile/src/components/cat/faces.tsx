import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { COAT, stroke } from './colours';

const roundEyes = (lookX: number, lookY: number) => (
  <G>
    {[71, 129].map((x) => (
      <G key={x}>
        <Circle cx={x} cy={71} r={12} fill={COAT.white} />
        <Circle cx={x + lookX} cy={71 + lookY} r={6.5} fill={COAT.pupil} />
        <Circle cx={x + lookX + 2} cy={69 + lookY} r={2} fill={COAT.white} />
      </G>
    ))}
  </G>
);
const narrowEyes = (
  <G>
    <Path d="M57 68h28a14 13 0 0 1-28 0zM115 68h28a14 13 0 0 1-28 0z" fill={COAT.white} />
    <Path d="M70 68h12a6 8 0 0 1-12 0zM128 68h12a6 8 0 0 1-12 0z" fill={COAT.pupil} />
  </G>
);
const smilingEyes = <Path d="M59 76q12-15 24 0M117 76q12-15 24 0" {...stroke(COAT.white, 5)} />;
const shutEyes = <Path d="M59 70q12 11 24 0M117 70q12 11 24 0" {...stroke(COAT.white, 4.5)} />;

const smile = <Path d="M86 107q7 8 14-2 7 10 14 2" {...stroke(COAT.line, 3)} />;
const grin = <Path d="M88 106q12 5 24 0-2 13-12 13t-12-13z" fill={COAT.line} />;
const frown = <Path d="M90 114q10-8 20 0" {...stroke(COAT.line, 3)} />;
const gape = <Ellipse cx={100} cy={112} rx={4} ry={4.5} fill={COAT.line} />;
const level = <Path d="M91 111h18" {...stroke(COAT.line, 3)} />;

export const FACES = {
  smug: { eyes: narrowEyes, mouth: smile },
  happy: { eyes: smilingEyes, mouth: smile },
  delighted: { eyes: smilingEyes, mouth: grin },
  curious: { eyes: roundEyes(3, -3), mouth: gape },
  sorry: { eyes: roundEyes(0, 3), mouth: frown },
  stern: { eyes: narrowEyes, mouth: level },
  asleep: { eyes: shutEyes, mouth: gape },
};
