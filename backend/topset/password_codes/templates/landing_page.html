{% extends "layout.html" %}
{% from "macros.html" import render_button, render_code, render_note %}
{% block heading %}{{ title }}{% endblock %}
{% block content %}
<p>You’ll choose your password in the Topset app.</p>
{{ render_button("Open Topset", "topset://set-password?code=" ~ code) }}
<p>Not on your phone? Open Topset there, tap <strong>Use your invitation</strong> and enter this code:</p>
{{ render_code(code) }}
{% call render_note() %}Keep this code to yourself. Club staff will never ask for it.{% endcall %}
{% endblock %}
