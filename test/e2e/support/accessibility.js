import AxeBuilder from "@axe-core/playwright";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Returns one line for each element on the page that breaks a WCAG A or AA rule. */
export const findAccessibilityViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .exclude(".system-bar")
        .setLegacyMode()
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(
            ({ html, failureSummary }) =>
                `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, "")}`
        )
    );
};
