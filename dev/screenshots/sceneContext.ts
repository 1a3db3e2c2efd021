import type { Locator, Page } from '@playwright/test';

import { openRoute, openApp, queryLedger } from '../../e2e/support/preview';
import { createI18n, type Language } from '../../locales';
import { waitUntilStable } from './inspectPage';
import type { SceneContext } from './scene';

const PRESSABLE_ROLES = ['tab', 'link', 'switch', 'checkbox', 'radio', 'menuitem'] as const;

export function createSceneContext(page: Page, language: Language): SceneContext {
  return {
    page,
    language,
    t: createI18n(language).t,
    async openRoute(route, params) {
      await openRoute(page, route, params);
      await waitUntilStable(page);
    },
    async pressControl(name) {
      await findPressable(page, name).click();
      await waitUntilStable(page);
    },
    fillField: (label, text) => findField(page, label).fill(text),
    queryLedger: (sql, parameters) => queryLedger(page, sql, parameters),
    setReadFault: (fault) =>
      page.evaluate((value) => tallyboxDev.services.databases.setReadFault(value), fault),
    setOnline: (isOnline) =>
      page.evaluate((value) => tallyboxDev.services.network.setOnline(value), isOnline),
    restartApp: () => openApp(page),
  };
}

export function findField(page: Page, label: string): Locator {
  return page
    .getByRole('textbox', { name: label })
    .or(page.getByRole('searchbox', { name: label }))
    .last();
}

/** Sheets and dialogs come last in the document, so the last match is the topmost. */
export function findPressable(page: Page, name: string | RegExp): Locator {
  return PRESSABLE_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role, { name })),
    page.getByRole('button', { name }),
  ).last();
}
