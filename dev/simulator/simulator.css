.simulator {
    display: flex;
    flex: 1;
    gap: 40px;
    justify-content: center;
    align-items: center;
    padding: 16px 24px;
    background: #0b0e13;
    color: #f2f4f8;
    font:
        13px Roboto,
        system-ui,
        sans-serif;

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }

    .phone {
        flex: none;
        overflow: hidden;
        width: 412px;
        height: min(915px, 100% - 16px);
        border: 8px solid #283140;
        border-radius: 36px;
    }

    main {
        flex: 0 1 640px;
        max-height: 100%;
        overflow: auto;
    }

    h2 {
        margin: 0 0 8px;
        color: #a6b0c0;
        font-size: 12px;
        font-weight: 500;
    }

    p {
        margin: 0;
    }

    small {
        display: block;
        font-size: 10px;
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
            filter: brightness(1.2);
        }

        &:active,
        &:disabled {
            opacity: 0.5;
        }

        &[aria-pressed="true"] {
            background: #ffc27a;
            color: #2a1700;
        }
    }

    .screens {
        display: flex;
        gap: 16px;
    }

    .screen {
        box-sizing: border-box;
        width: 171px;
        height: 380px;
        padding: 36px 8px;
        border-radius: 20px;
        background: #1a202a center / cover;
    }

    .crossfade {
        transition: background-image 600ms;
    }

    .clock {
        font-size: 42px;
        text-align: center;
    }

    .widget {
        display: flex;
        gap: 4px;
        align-items: center;
        padding: 6px;
        border-radius: 14px;
        background: #10141bd0;
        font-size: 12px;
        text-align: center;

        p {
            flex: 1;
            overflow: hidden;
        }

        button {
            padding: 6px 10px;
        }
    }

    .gallery {
        flex: 1;
        max-height: 400px;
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
            font-weight: 400;
        }
    }

    .controls section {
        display: grid;
        grid-template-columns: 76px 1fr;
        align-items: baseline;
        margin-top: 10px;

        button {
            margin: 0 6px 6px 0;
        }
    }
}
