{% extends "base.html" %}
{% block content %}
<p class="code">{{ invite_code }}</p>
<a class="button" href="cornerflag://join/{{ invite_code }}">Open in Cornerflag</a>
<p class="hint">No app yet? Install Cornerflag, create an account, then choose Join a team and enter this code.</p>
{% endblock %}
