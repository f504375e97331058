import type { Locator, Page } from '@playwright/test';

import type { Step } from './scene';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

function getElement(page: Page, role: Role, name?: Name): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

/** Matches a name that starts with the translation `template`, whatever fills its placeholders. */
export function matchPrefix(template: string): RegExp {
  return new RegExp(`^${template.replace(/{{\w+}}/g, '.+')}`);
}

export function clickElement(role: Role, name: Name): Step {
  return (page) => getElement(page, role, name).click();
}

export function pressButton(name: Name): Step {
  return clickElement('button', name);
}

/** Presses a button without scrolling to it or waiting until it is enabled. */
export function dispatchPress(name: Name): Step {
  return (page) => getElement(page, 'button', name).dispatchEvent('click');
}

export function fillField(text: string, name?: Name): Step {
  return (page) => getElement(page, 'textbox', name).fill(text);
}

/** Types `term` and waits for the debounced request. */
export function searchFor(term: string): Step {
  return (page) =>
    Promise.all([
      page.waitForRequest((request) => new URL(request.url()).searchParams.get('q') === term),
      getElement(page, 'searchbox').fill(term),
    ]);
}

export function waitForElement(role: Role, name?: Name): Step {
  return (page) => getElement(page, role, name).waitFor();
}

export function scrollToElement(
  role: Role,
  name: Name,
  alignment: ScrollLogicalPosition = 'center',
): Step {
  return (page) =>
    getElement(page, role, name).evaluate(
      (element, block) => element.scrollIntoView({ block }),
      alignment,
    );
}
