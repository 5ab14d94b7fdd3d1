<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cornerflag</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/Inter-ExtraBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/MaterialDesignIcons.ttf);
      }
      html {
        height: 100%;
        background: #64748b;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      /* The transform keeps fixed-position sheets inside the phone-sized column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body data-api-url="{{apiUrl}}">
    <div id="root"></div>
    <script src="/canvaskit.js"></script>
    <script type="module">
      // Without preserveDrawingBuffer, react-native-view-shot captures a Skia canvas as blank.
      const getContext = HTMLCanvasElement.prototype.getContext;
      HTMLCanvasElement.prototype.getContext = function (type, options) {
        return getContext.call(this, type, { ...options, preserveDrawingBuffer: true });
      };
      const fontLoads = [...document.fonts].map(font => font.load());
      [globalThis.CanvasKit] = await Promise.all([CanvasKitInit(), ...fontLoads]);
      const script = document.createElement('script');
      // zustand's browser build uses import.meta, which only a module may.
      script.type = 'module';
      script.src = '/dev/preview.bundle?platform=web';
      document.body.append(script);
    </script>
  </body>
</html>
