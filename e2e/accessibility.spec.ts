import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { loadScenes, openScene } from './scene';

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({
    page,
    consoleProblems,
  }) => {
    await openScene(page, scene, consoleProblems);
    const { violations } = await new AxeBuilder({ page })
      // A phone scrolls by touch and by screen-reader gestures, not by keyboard focus.
      .disableRules('scrollable-region-focusable')
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
