import { expect } from '@playwright/test';

import { openPhone } from '../../__tests__/support/voyages';
import { chooseLanguage, t } from '../../src/i18n/translate';

export const CREW = [
  { name: 'Anna', role: 'skipper' },
  'Ben',
  { name: 'Carl-Johan Bergström', role: 'bosun' },
  'Dan',
  'Eve',
];

/** Steps that name things by the key of their text, so that they work in each language. */
export function stepsOn(page, { theme, language }, stop) {
  async function newPhone({ pro = true } = {}) {
    const phone = await openPhone();
    await phone.app.settings.patch({ theme });
    if (pro) await phone.app.entitlement.buy();
    // Making a phone chooses its own language.
    chooseLanguage([language]);
    return phone;
  }

  const byKey = (role, key, values?) => {
    const start = t(key, values)
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return page.getByRole(role, { name: new RegExp(`^${start}(\\s|$)`) }).last();
  };
  const tap = (key, values?) => byKey('button', key, values).click();
  const close = () => tap('common.close');
  const shown = (key, values?) => expect(page.getByText(t(key, values)).last()).toBeVisible();

  async function inSheet(name) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await stop(name);
  }

  return {
    newPhone,
    stop,
    tap,
    close,
    shown,
    inSheet,
    tab: (name) => byKey('tab', `voyage.tabs.${name}`).click(),
    choose: (key) => byKey('radio', key).click(),
    flip: (key, values?) => byKey('switch', key, values).click(),
    type: (key, text, values?) => page.getByLabel(t(key, values), { exact: true }).last().fill(text),
    /** Opens a sheet, stops there, and closes it. */
    async peek(name, key, values?) {
      await tap(key, values);
      await inSheet(name);
      await close();
    },
    /** Lets a toast run out. */
    wait: () => page.clock.fastForward(25_000),
  };
}

/** Holds a store of the running app in a state that a browser cannot be brought into. `path` leads to it from the app. */
export function force(page, path, state) {
  return page.evaluate(
    ([path, state]) => {
      const root = document.getElementById('root');
      let fiber = root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current;
      while (!fiber.memoizedProps?.app) fiber = fiber.child;
      const store = path.split('.').reduce((part, key) => part[key], fiber.memoizedProps.app);
      store.setState(state);
      store.setState = () => undefined;
    },
    [path, state],
  );
}
