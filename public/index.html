<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
		<meta name="theme-color" content="#000000" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="/manifest.json" />
		<link rel="apple-touch-icon" href="/icon.png" />
		<style id="expo-reset">
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background: #000000;
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript style="color: #ffffff">This app needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
