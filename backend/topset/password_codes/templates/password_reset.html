{% extends "layout.html" %}
{% from "macros.html" import render_button, render_code, render_note %}
{% block heading %}Reset your password{% endblock %}
{% block content %}
<p>Hi {{ name }},</p>
<p>We got a request to reset your Topset password for {{ club_name }}.</p>
{{ render_button("Choose a new password", link) }}
<p>Or enter this code in Topset:</p>
{{ render_code(code) }}
{% call render_note() %}The link and code work once and expire in {{ lifetime }}. If you didn’t ask for this, ignore
  it and your password stays the same.{% endcall %}
{% endblock %}
