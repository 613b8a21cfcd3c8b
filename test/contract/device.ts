import { expect } from 'chai';
import { failureOf, nextChange, type Suite } from './support';

export const volumes: Suite = {
  'lists each volume where it is located, with its space': async ({ volumes }) => {
    const mounted = await volumes.list();

    expect(mounted.map(({ root }) => root)).to.eql(['internal', 'external']);
    for (const { root, location, freeBytes, totalBytes } of mounted) {
      expect(await volumes.locate(root)).to.equal(location);
      expect(freeBytes).to.be.within(1, totalBytes);
    }
  },

  'says when the card is taken out': async ({ volumes, setCardMounted }) => {
    const changed = nextChange(volumes);
    setCardMounted(false);
    await changed;

    expect((await volumes.list()).map(({ root }) => root)).to.eql(['internal']);
    expect(await failureOf(volumes.locate('external'))).to.equal('StorageError unavailable');
  },
};

export const network: Suite = {
  'follows the connection, with one object for each state': async ({ network, setOnline }) => {
    for (const online of [false, true]) {
      await Promise.all([nextChange(network), setOnline(online)]);

      expect(network.current()).to.eql({ online, metered: false });
      expect(network.current()).to.equal(network.current());
    }
  },
};

export const background: Suite = {
  'is not suspending while the app is on screen, with or without a notice': async ({ background }) => {
    for (const notice of [{ title: 'Downloading', detail: '1 of 2', progress: 0.5 }, null]) {
      background.keepAlive(notice);

      expect(background.isSuspending()).to.equal(false);
    }
  },
};
