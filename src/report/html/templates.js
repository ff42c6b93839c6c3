// Mustache escapes every {{value}}. The only unescaped values are `styles`,
// made of constants, and `stampHtml`, the output of another template.

export const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data: file:; style-src 'unsafe-inline'">
<title>{{title}}</title>
<style>{{{styles}}}</style>
</head>
<body>
{{#pages}}
<section class="page">
<div class="content">
{{#header}}{{>header}}{{/header}}
{{#runningHeader}}<header class="running"><p>{{text}}</p></header>{{/runningHeader}}
{{#blocks}}
{{#entry}}{{>entry}}{{/entry}}
{{#continuation}}<div class="block">{{>caption}}</div>{{/continuation}}
{{#locations}}{{>locations}}{{/locations}}
{{#table}}{{>table}}{{/table}}
{{/blocks}}
</div>
<footer><p>{{disclaimer}}</p> <p>{{pageNumber}}</p></footer>
{{#watermark}}<div class="watermark">{{.}}</div>{{/watermark}}
</section>
{{/pages}}
</body>
</html>`;

export const PARTIALS = {
  image:
    '<img src="{{source}}" alt="" style="width:{{width}}px;height:{{height}}px">',

  header: `<header>
<div><h1>{{title}}</h1> <p class="secondary">{{summary}}</p></div>
{{#company}}<div class="company">{{#logo}}{{>image}}{{/logo}}<p>{{name}}</p></div>{{/company}}
</header>`,

  entry: `<div class="block {{arrangement}}">
<div class="frame" style="width:{{frame.width}}px">
<div class="picture" style="height:{{frame.pictureHeight}}px">
{{#picture}}{{>image}}{{/picture}}
{{#placeholder}}<h2 class="secondary">{{.}}</h2>{{/placeholder}}
</div>
{{{stampHtml}}}
</div>
{{>caption}}
</div>`,

  caption: `<div class="caption">
<p class="overline">{{overline}}</p>
{{#label}}<h2>{{.}}</h2>{{/label}}
{{#note}}<p class="note">{{.}}</p>{{/note}}
</div>`,

  locations: `<div class="block">
<h2>{{heading}}</h2>
{{#notice}}<p class="secondary">{{.}}</p>{{/notice}}
{{#mapImage}}<div class="map">{{>image}}</div>{{/mapImage}}
</div>`,

  table: `<table class="block">
<tr>{{#columns}}<th style="width:{{width}}px">{{name}}</th> {{/columns}}</tr>
{{#rows}}
<tr>{{#cells}}<td>{{.}}</td> {{/cells}}</tr>
{{/rows}}
</table>`,
};
