<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <link rel="icon" href="/favicon.svg" />
        <style>
            html {
                --top-inset: 47px;
                --bottom-inset: 34px;
                height: 100%;
                background: #ddd6cb;
            }

            body {
                height: 100%;
                margin: 0;
                /* Makes the body the containing block of modals, which have a fixed position. */
                contain: strict;
            }

            #root {
                display: flex;
                height: 100%;
            }

            /* A phone draws no focus ring around a text field. */
            input,
            textarea {
                outline: none;
            }

            /* A desktop browser reports no safe area, so elements that ask for it get a phone's. */
            [style*='safe-area-inset-top'] {
                padding-top: var(--top-inset) !important;
                padding-bottom: var(--bottom-inset) !important;
            }

            /* A phone keeps the layout of a covered screen. React Native Screens removes it here,
               and FlashList then measures every card as empty and renders the whole history. */
            #root [style*='display: none'] {
                display: flex !important;

                &,
                & * {
                    visibility: hidden !important;
                }
            }

            /* A small phone has a low status bar and no home indicator. */
            @media (max-height: 667px) {
                html {
                    --top-inset: 20px;
                    --bottom-inset: 0px;
                }
            }

            /* A wide window shows the app centred, at the size of a phone. */
            @media (min-width: 500px) {
                html {
                    width: 390px;
                    max-height: 844px;
                    margin: max(0px, 50vh - 422px) auto 0;
                }

                body {
                    border-radius: 32px;
                    box-shadow: 0 12px 48px rgb(42 34 48 / 25%);
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
