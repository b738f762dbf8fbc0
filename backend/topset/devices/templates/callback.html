{% extends "layout.html" %}
{% from "macros.html" import render_button, render_note %}
{% block heading %}{{ title }}{% endblock %}
{% block content %}
<p>Go back to the Topset app on this phone to continue.</p>
{{ render_button("Open Topset", app_url) }}
{% call render_note() %}Didn’t start this in your own Topset app? Close this page and nothing is connected.{% endcall %}
{% endblock %}
