import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import licences from '../../data/licences.json';

interface Licence {
  name: string;
  summary: string;
  notice: string;
}

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  function renderRow(licence: Licence) {
    return (
      <ListRow
        key={licence.name}
        title={licence.name}
        subtitle={licence.summary}
        onPress={() => setOpenLicence(licence)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="Licences and credits" />}>
      <SectionHeader title="Type, pictures and data" />
      <ListCard>{licences.assets.map(renderRow)}</ListCard>
      <SectionHeader title="Open-source libraries" />
      <ListCard>{licences.libraries.map(renderRow)}</ListCard>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText selectable variant="small">
            {openLicence.notice}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
