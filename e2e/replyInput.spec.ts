import { expect, openApp, pressButton, test } from './fixtures';
import {
  buildReply,
  getReplyBox,
  pickReplyFile,
  pickUnreadableFile,
  readClipboard,
  validateReply,
  writeClipboard,
} from './steps/wizard';

test.beforeEach(({ page }) => openApp(page, { state: 'wizard-paste' }));

test('Validate is disabled for a blank paste', async ({ page }) => {
  await getReplyBox(page).fill(' \n');
  await expect(page.getByRole('button', { name: 'Validate' })).toBeDisabled();
});

test('Paste fills the box from the clipboard', async ({ page }) => {
  await writeClipboard(page, buildReply());
  await pressButton(page, 'Paste');
  await expect(getReplyBox(page)).toHaveValue(buildReply());
});

test('Import file fills the box from the file', async ({ page }) => {
  await pickReplyFile(page, buildReply());
  await expect(getReplyBox(page)).toHaveValue(buildReply());
});

test('an unreadable file leaves the box as it was', async ({ page }) => {
  await getReplyBox(page).fill('Earlier text');
  await pickUnreadableFile(page);
  await expect(page.getByText('Could not read file')).toBeVisible();
  await expect(getReplyBox(page)).toHaveValue('Earlier text');
});

test('a paste over the length limit is refused', async ({ page }) => {
  await writeClipboard(page, 'x'.repeat(300_001));
  await pressButton(page, 'Paste');
  await expect(page.getByText('The limit is 300,000 characters')).toBeVisible();
});

test('a reply at the length limit is accepted', async ({ page }) => {
  await pickReplyFile(page, buildReply().padEnd(300_000, ' Enjoy your week.'));
  await pressButton(page, 'Validate');
  await expect(page.getByRole('heading', { name: 'Your week' })).toBeVisible();
});

test('Clear can be undone', async ({ page }) => {
  await getReplyBox(page).fill('Earlier text');
  await pressButton(page, 'Clear');
  await expect(getReplyBox(page)).toBeEmpty();
  await pressButton(page, 'Undo');
  await expect(getReplyBox(page)).toHaveValue('Earlier text');
});

test('a corrupt reply shows its line', async ({ page }) => {
  await validateReply(
    page,
    `Here it is:\n\n${buildReply().replace('"days":[', '"days":\n@@ ]] ::[')}`,
  );
  await expect(page.getByText(/^Line 4/)).toBeVisible();
});

test('the fix request names the error', async ({ page }) => {
  await validateReply(
    page,
    buildReply(week => week.days.pop()),
  );
  await pressButton(page, 'Copy a fix request');
  await expect.poll(() => readClipboard(page)).toContain('days must have 7 entries');
});

test('the rest of a truncated reply is joined to it', async ({ page }) => {
  await validateReply(page, buildReply().slice(0, 5000));
  await writeClipboard(page, `Continuing:\n\`\`\`json\n${buildReply().slice(4950)}\n\`\`\``);
  await pressButton(page, 'Paste the rest');
  await expect(page.getByText('$54.66')).toBeVisible();
});

test('Paste joins the rest to a truncated reply', async ({ page }) => {
  await getReplyBox(page).fill(buildReply().slice(0, 5000));
  await writeClipboard(page, buildReply().slice(4950));
  await pressButton(page, 'Paste');
  await expect(page.getByText('Joined the two parts')).toBeVisible();
});

test('replacing the reply can be undone', async ({ page }) => {
  await getReplyBox(page).fill('Earlier text');
  await pickReplyFile(page, buildReply());
  await pressButton(page, 'Undo');
  await expect(getReplyBox(page)).toHaveValue('Earlier text');
});

test('the fix request is not joined as the rest', async ({ page }) => {
  await validateReply(page, buildReply().slice(0, 5000));
  await pressButton(page, 'Copy a fix request');
  await pressButton(page, 'Paste the rest');
  await expect(page.getByText('The rest is not on the clipboard yet')).toBeVisible();
});

test('the fix request scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await validateReply(
    page,
    buildReply(week => week.days.pop()),
  );
  await expect(page.getByRole('button', { name: 'Copy a fix request' })).toBeInViewport();
});
