{% extends "layout.html" %}
{% block heading %}This link is incomplete{% endblock %}
{% block content %}
<p>Open the link in your email again. Or open Topset, tap <strong>Use your invitation</strong> and enter the code from
  the email.</p>
{% endblock %}
