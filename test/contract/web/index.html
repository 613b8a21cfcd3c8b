<!doctype html>
<meta charset="utf-8" />
<script src="/page.js"></script>
