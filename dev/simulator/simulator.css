.simulator {
    display: flex;
    flex: 1;
    gap: 40px;
    justify-content: center;
    align-items: center;
    padding: 0 24px;
    background: #0b0e13;
    color: #f2f4f8;
    font:
        13px Roboto_400Regular,
        system-ui,
        sans-serif;

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }

    .phone {
        position: relative;
        flex: none;
        height: min(915px, 100vh - 32px);
        width: clamp(320px, round((100vh - 32px) * 0.45, 2px), 412px);
        padding: 8px;

        /* The bezel covers the corners, because Chromium clips a frame with WebGL badly. */
        &::after {
            content: "";
            position: absolute;
            inset: 0;
            border: 8px solid #283140;
            border-radius: 36px;
            box-shadow: 0 0 0 8px #0b0e13;
            pointer-events: none;
        }
    }

    main {
        flex: 0 1 700px;
        height: min(915px, 100%);
        overflow: auto;
    }

    header {
        margin: 8px 0 20px;
        color: #a6b0c0;
        font-size: 14px;
    }

    h1 {
        margin: 0 0 4px;
        color: #f2f4f8;
        font:
            22px Roboto_500Medium,
            system-ui,
            sans-serif;
    }

    h2 {
        margin: 0 0 8px;
        color: #a6b0c0;
        font:
            13px Roboto_500Medium,
            system-ui,
            sans-serif;
    }

    p {
        margin: 0;
    }

    small {
        display: block;
        font-size: 12px;
    }

    button {
        padding: 8px 12px;
        border: 0;
        border-radius: 18px;
        background: #283140;
        color: inherit;
        font: inherit;
        cursor: pointer;

        &:hover {
            filter: brightness(1.1);
        }

        &:active,
        &:disabled {
            opacity: 0.5;
        }

        &[aria-pressed]::before {
            content: "";
            display: inline-block;
            box-sizing: border-box;
            width: 9px;
            height: 9px;
            margin-right: 7px;
            border: 1.5px solid;
            border-radius: 50%;
        }

        &[aria-pressed="true"] {
            background: #ffc27a;
            color: #2a1700;

            &::before {
                background: currentColor;
            }
        }
    }

    .screens {
        display: flex;
        gap: 16px;
        margin: 0 1px 24px;
    }

    .screen {
        position: relative;
        box-sizing: border-box;
        height: clamp(280px, 100vh - 470px, 420px);
        aspect-ratio: 9 / 20;
        padding: 36px 10px;
        border-radius: 20px;
        outline: 1px solid #283140;
        background: #1a202a center / cover;
    }

    .placeholder {
        position: absolute;
        inset: 55% 0 auto;
        color: #a6b0c0;
        text-align: center;
    }

    .crossfade {
        transition: background-image 600ms;
    }

    .clock {
        font-size: 40px;
        text-align: center;
        text-shadow: 0 1px 6px #0006;
    }

    .widget {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px;
        padding: 10px;
        border-radius: 14px;
        background: #10141bd0;

        p {
            grid-column: span 2;
            overflow: hidden;
        }

        button {
            padding: 2px;
            font-size: 20px;
        }
    }

    .gallery {
        flex: 1;
        max-height: 300px;
        overflow: auto;

        input {
            width: 54px;
            margin: 0 6px 4px 0;
            border-radius: 8px;
        }

        h2:only-child::after {
            content: "Saved PNGs appear here.";
            display: block;
            margin-top: 8px;
            font-family: Roboto_400Regular, system-ui, sans-serif;
        }
    }

    .controls section {
        display: grid;
        grid-template-columns: 104px 1fr;
        align-items: baseline;
        margin-top: 8px;

        button {
            margin: 0 6px 6px 0;
        }
    }
}
