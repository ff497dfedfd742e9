:root {
    --status-bar-height: 32px;
    --navigation-bar-height: 20px;
}

/* A desktop browser reports no insets to the element that safe-area-context measures. */
body > div[style*="safe-area-inset-top"] {
    padding-top: var(--status-bar-height) !important;
    padding-bottom: var(--navigation-bar-height) !important;
}

/* A phone's scroll bars take no room. */
#root * {
    scrollbar-width: none;
}

.system-bar {
    position: fixed;
    z-index: 100000;
    pointer-events: none;
    color: white;
    mix-blend-mode: difference;
}

.system-bar.status {
    top: 0;
    left: 24px;
    font:
        13px / var(--status-bar-height) Roboto_500Medium,
        system-ui,
        sans-serif;
}

/* Generated content, so that tests which look for a time find only the app's text. */
.system-bar.status::before {
    content: attr(data-time);
}

.system-bar.navigation {
    bottom: 8px;
    left: calc(50% - 54px);
    width: 108px;
    height: 4px;
    border-radius: 2px;
    background: #bbb;
}

.system-dialog {
    color-scheme: light dark;
    width: 240px;
    background: light-dark(#f2f2f2, #2b2b2b);
    padding: 24px;
    border: 0;
    border-radius: 28px;
    font:
        16px system-ui,
        sans-serif;

    &::backdrop {
        background: #0008;
    }

    h2 {
        margin: 0 0 16px;
        font-size: 20px;
        font-weight: 500;
    }

    label {
        display: flex;
        gap: 12px;
        padding: 12px 0;
    }

    input[type="time"] {
        font-size: 32px;
    }

    footer {
        display: flex;
        flex-direction: row-reverse;
        margin-top: 16px;
    }

    button {
        padding: 12px 16px;
        border: 0;
        background: none;
        font: inherit;
        cursor: pointer;
    }
}

/*
 * Android keeps the layout of a covered screen. The navigator's web build removes
 * it, and a list that measures its cells as 0 px high then mounts all of them.
 */
[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
