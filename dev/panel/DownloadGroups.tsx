import { Group } from '@/shared';
import { Choice, Toggle } from './rows';

export function DownloadGroups() {
  return (
    <>
      <Group label="Connection">
        <Toggle name="slowLink" icon="clock" label="Slow link" detail="200 kB a second" />
        <Toggle name="offline" icon="wifi-off" label="Offline" detail="Cuts running downloads" />
        <Toggle name="mobileData" icon="bar-chart" label="Mobile data" detail="Paid for by the byte" />
      </Group>
      <Group label="Host">
        <Toggle
          name="ignoreRanges"
          icon="skip-back"
          label="Ignore ranges"
          detail="A resume gets the whole file"
        />
        <Toggle
          name="damagedFile"
          icon="file-minus"
          label="Damaged file"
          detail="One wrong byte in each book"
        />
        <Toggle name="newEdition" icon="star" label="New edition" detail="Of every book" />
        <Choice
          name="httpError"
          icon="alert-octagon"
          label="HTTP error"
          options={[
            ['none', 'None'],
            ['404', '404'],
            ['503', '503'],
          ]}
        />
      </Group>
      <Group label="Archives">
        <Choice
          name="extractor"
          icon="package"
          label="Extractor"
          detail="The fixture copies one small PDF"
          options={[
            ['real', 'Real'],
            ['fixture', 'Fixture'],
            ['failing', 'Failing'],
          ]}
        />
      </Group>
    </>
  );
}
