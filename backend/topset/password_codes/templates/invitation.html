{% extends "layout.html" %}
{% from "macros.html" import render_button, render_code, render_note %}
{% block heading %}Welcome to the club{% endblock %}
{% block content %}
<p>Hi {{ name }},</p>
<p>{{ club_name }} has set up your {{ role }} account in Topset, the club’s app. Install Topset on your phone, then
  choose a password to get started.</p>
{{ render_button("Choose your password", link) }}
<p>Or open Topset, tap <strong>Use your invitation</strong> and enter this code:</p>
{{ render_code(code) }}
{% call render_note() %}The link and code work once and expire in {{ lifetime }}. If you weren’t expecting this
  invitation, you can ignore it.{% endcall %}
{% endblock %}
