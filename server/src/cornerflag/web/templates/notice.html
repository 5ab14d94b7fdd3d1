{% extends "base.html" %}
{% block content %}
<a class="button" href="cornerflag://">Open Cornerflag</a>
{% endblock %}
