import { countOf, groupBy } from '@pilfer/shared/basics';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { FormInput } from '@/components/FormInput';
import { Line } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Body, Eyebrow } from '@/components/Type';
import type { InstalledApp } from '@/lib/shield';
import { SPACE, usePalette } from '@/theme';
import { AppIcon } from './AppIcon';

type Props = { apps: InstalledApp[]; initial: string[]; onDone: (ids: string[] | null) => void };

/** The picker on Android and in the preview. iOS has its own. */
export function AppChooser({ apps, initial, onDone }: Props) {
  const { tones, textSoft } = usePalette();
  const [chosen, setChosen] = useState(initial.filter((id) => apps.some((app) => app.id === id)));
  const [search, setSearch] = useState('');
  const shown = apps.filter((app) => app.name.toLowerCase().includes(search.trim().toLowerCase()));
  const choose = (ids: string[], on: boolean) =>
    setChosen([...chosen.filter((id) => !ids.includes(id)), ...(on ? ids : [])]);
  const label = chosen.length ? `Guard ${countOf(chosen.length, 'app')}` : 'Pick at least one app';

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Pick apps" onRequestClose={() => onDone(null)}>
      <Screen
        title="Pick apps"
        back="Cancel"
        onBack={() => onDone(null)}
        footer={<RaisedButton label={label} disabled={!chosen.length} onPress={() => onDone(chosen)} />}
      >
        <FormInput label="Search" value={search} onChangeText={setSearch} autoCorrect={false} autoCapitalize="none" />
        {!shown.length && <Body soft>No app has that name.</Body>}
        {[...groupBy(shown, (app) => app.category)].map(([category, members]) => {
          const ids = members.map((app) => app.id);
          const all = ids.every((id) => chosen.includes(id));
          return (
            <Card key={category}>
              <Line spread wrap>
                <Eyebrow role="heading">{category}</Eyebrow>
                <QuietButton label={`${all ? 'Clear' : 'All'} ${category}`} onPress={() => choose(ids, !all)} />
              </Line>
              {members.map((app) => {
                const on = chosen.includes(app.id);
                return (
                  <Tappable
                    key={app.id}
                    role="checkbox"
                    aria-label={app.name}
                    aria-checked={on}
                    onPress={() => choose([app.id], !on)}
                    style={styles.row}
                  >
                    <AppIcon app={app} />
                    <Body bold style={styles.name}>
                      {app.name}
                    </Body>
                    {on ? <SquareCheck color={tones.brand.ink} size={26} /> : <Square color={textSoft} size={26} />}
                  </Tappable>
                );
              })}
            </Card>
          );
        })}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
