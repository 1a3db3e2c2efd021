import { SERVER_URL } from '../../e2e/support/addresses';
import { signInToNewAccount } from '../../e2e/support/serverSession';
import type { SceneContext } from './scene';

export async function openPreview(
  { openRoute, pressControl, t }: SceneContext,
  level = 2,
): Promise<void> {
  await openRoute('PriceListEditor');
  await pressControl(t('priceLists.editor.levelOption', { level }));
  await pressControl(t('priceLists.editor.selectAll'));
  await pressControl(t('priceLists.editor.preview'));
}

/** Publishes every product, and returns the code from the result screen. */
export async function publishList(context: SceneContext, level = 2): Promise<string> {
  const { page, pressControl, queryLedger, t } = context;
  await openPreview(context, level);
  await pressControl(new RegExp(`^${t('priceLists.preview.publish')}$`));
  await page.getByText(t('priceLists.detail.codeHint')).last().waitFor();
  const [list] = await queryLedger<{ code: string }>(
    'SELECT code FROM price_lists ORDER BY published_at DESC',
  );
  return list?.code ?? '';
}

export async function signInAndPublish(context: SceneContext): Promise<string> {
  await signInToNewAccount(context.page);
  return publishList(context);
}

/** Leaves matching requests to the server unanswered, after the first `answeredCount`. */
export async function stallRequests(
  { page }: SceneContext,
  pathPattern: string,
  answeredCount = 0,
): Promise<void> {
  let requestCount = 0;
  await page.route(`${SERVER_URL}${pathPattern}`, async (route) => {
    requestCount += 1;
    if (requestCount <= answeredCount) await route.continue();
  });
}
